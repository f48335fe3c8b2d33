.scenes {
  position: relative;
  flex: 1;
  isolation: isolate;
}

.scene {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  /* `content-visibility: hidden` implies this, and a change of containment would need a layout. */
  contain: strict;
}

.scene[aria-hidden] {
  z-index: -1;
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  .scene[aria-hidden] {
    display: none;
  }
}

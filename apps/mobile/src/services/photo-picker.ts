export type PhotoSource = 'camera' | 'library';

export interface PickedImage {
  /** A temporary copy, readable until `releaseCopy` is called. */
  uri: string;
  fileName: string | null;
  takenAtMs: number | null;
  releaseCopy: () => void;
}

interface PickRequest {
  source: PhotoSource;
  allowsMultiple: boolean;
  /** The route of the requesting screen, to which an interrupted pick is delivered. */
  screenPath: string;
}

/** Only the camera needs a permission: the system's library picker runs outside the app. */
export class CameraPermissionError extends Error {}

export interface PhotoPicker {
  /** Resolves to no images if the user cancels. */
  pickImages: (request: PickRequest) => Promise<PickedImage[]>;
  /** The `screenPath` of a pick that was completed after the system had terminated the app. */
  getInterruptedScreenPath: () => Promise<string | null>;
  /** Delivers the images of that pick once, and only for its `screenPath`. */
  takeInterruptedImages: (screenPath: string) => Promise<PickedImage[]>;
}

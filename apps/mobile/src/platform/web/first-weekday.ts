interface WeekInfo {
  /** 1 is Monday and 7 is Sunday. */
  firstDay: number;
}

/** expo-localization reads a property that Chromium has replaced. Firefox has neither. */
export function getFirstWeekday(): number {
  const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo } = new Intl.Locale(
    new Intl.DateTimeFormat().resolvedOptions().locale,
  );
  return locale.getWeekInfo?.().firstDay ?? 1;
}

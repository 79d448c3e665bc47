export interface SystemBarsAppearance {
  /** True gives the navigation bar light buttons. */
  isDark: boolean;
  /** Shows behind the app during transitions and while the keyboard opens. */
  windowColor: string;
}

export interface SystemBars {
  setAppearance(appearance: SystemBarsAppearance): void;
}

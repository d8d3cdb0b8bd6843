import type { AppServices } from '../services/appServices';

export const applyAppearance: AppServices['applyAppearance'] = ({ theme, language }) => {
  const root = document.documentElement;
  root.lang = language;
  root.dir = theme.isRightToLeft ? 'rtl' : 'ltr';
  root.style.colorScheme = theme.isDark ? 'dark' : 'light';
  root.style.backgroundColor = theme.colors.page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', theme.colors.page);
};

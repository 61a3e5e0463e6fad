/** The sizes at which every screen is checked. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  portrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

/** As on iOS, which has no back button; the web build would log an error. */
export const BackHandler = {
  addEventListener: () => ({ remove() {} }),
};

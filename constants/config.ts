/** The host of the guide's website. Without one, shared links use the app's scheme. */
export function getGuideHost(): string | undefined {
  return process.env.EXPO_PUBLIC_GUIDE_HOST || undefined;
}

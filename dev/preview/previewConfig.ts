export interface PreviewConfig {
  apiUrl: string;
  controlUrl: string;
}

declare global {
  interface Window {
    /** Set by the browser tests, whose workers share one build and each have their own backend. */
    previewConfig?: PreviewConfig;
  }
}

export const previewConfig: PreviewConfig = window.previewConfig ?? {
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL),
  controlUrl: String(process.env.EXPO_PUBLIC_CONTROL_URL),
};

export type ImageCaptureAdapter = object;

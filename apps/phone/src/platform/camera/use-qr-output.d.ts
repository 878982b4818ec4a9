// The bundler selects use-qr-output.ios.ts or use-qr-output.android.ts. Both have this signature.
export { useQrOutput } from './use-qr-output.ios';

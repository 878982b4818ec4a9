export { HttpDiagnostics } from './http-diagnostics';

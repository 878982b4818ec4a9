/** Reads a parameter of a URL such as `/#token=…&page=pair`. */
export function getFragmentParameter(name: 'token' | 'page'): string | null {
  return new URLSearchParams(location.hash.slice(1)).get(name);
}

export function removeFragmentParameter(name: 'page'): void {
  const parameters = new URLSearchParams(location.hash.slice(1));
  parameters.delete(name);
  history.replaceState(null, '', `#${parameters}`);
}

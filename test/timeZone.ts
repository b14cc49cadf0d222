/** Defined by `environment.js`. */
declare function setProcessTimeZone(timeZone: string): void;

/** Runs the tests of the enclosing `describe` block in the IANA zone `timeZone`. */
export function runInTimeZone(timeZone: string): void {
  beforeEach(() => {
    setProcessTimeZone(timeZone);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });
  afterEach(() => setProcessTimeZone('UTC'));
}

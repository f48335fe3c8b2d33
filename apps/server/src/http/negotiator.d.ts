declare module 'negotiator' {
  export default class Negotiator {
    constructor(request: { headers: object });
    /** The tags of `Accept-Language`, most preferred first. */
    languages(): string[];
  }
}

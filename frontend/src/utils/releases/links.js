// Skips a user name, so that `https://bank.example@other.example` shows the host that it opens.
const LINK_PATTERN = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)(.*?)\/?$/;

/** Splits an http or https `link` for display. Unlike `URL`, it leaves non-ASCII characters readable. */
export function splitLink(link) {
  const [, host, path] = link.match(LINK_PATTERN);
  return { host, path };
}

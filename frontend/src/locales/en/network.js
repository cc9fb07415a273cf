export default {
  messageRejected: "Your message wasn't sent. {{reason}}",
  errors: {
    offline: "You're offline",
    timeout: 'The server took too long to answer. Try again.',
    unreachable: "Can't reach the server. Check your connection and try again.",
    download_failed: "The file couldn't be downloaded. Try again.",
  },
};

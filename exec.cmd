@rem The npm scripts start a server with `exec`, so that a signal to npm reaches it. This gives Windows that word.
@%*

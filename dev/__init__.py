"""Development tooling. The server and the app work with this directory deleted."""

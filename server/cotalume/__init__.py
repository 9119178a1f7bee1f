"""Cotalume server."""

"""Use cases: authorization, locking and one transaction each."""

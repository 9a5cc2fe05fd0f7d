"""The recommendation rules, as pure functions over dataclasses. docs/engine.md explains them."""

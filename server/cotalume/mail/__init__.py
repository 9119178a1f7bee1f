"""E-mail content, templates and SMTP delivery."""

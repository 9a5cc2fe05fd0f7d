from django.db import models
from django.utils import timezone


class PendingMail(models.Model):
    """A message that the SMTP server has not accepted yet. The row is deleted once it has."""

    recipient = models.EmailField()
    subject = models.CharField(max_length=200)
    body = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

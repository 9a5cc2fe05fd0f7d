"""Writes that span apps. Each is one transaction that locks the patient."""

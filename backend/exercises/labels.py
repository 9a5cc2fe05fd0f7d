DOMAIN_LABELS = {
    "en": {
        "upperLimb": "Upper limb",
        "lowerLimb": "Lower limb",
        "fineMotor": "Fine motor",
        "attention": "Attention",
        "memory": "Memory",
        "speech": "Speech",
    },
    "de": {
        "upperLimb": "Obere Extremität",
        "lowerLimb": "Untere Extremität",
        "fineMotor": "Feinmotorik",
        "attention": "Aufmerksamkeit",
        "memory": "Gedächtnis",
        "speech": "Sprache",
    },
    "es": {
        "upperLimb": "Miembro superior",
        "lowerLimb": "Miembro inferior",
        "fineMotor": "Motricidad fina",
        "attention": "Atención",
        "memory": "Memoria",
        "speech": "Habla",
    },
}

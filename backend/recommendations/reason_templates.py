"""A reason is the finding of its rule, followed by the conclusion for its rule and kind, if any."""

FINDING_TEMPLATES = {
    "en": {
        "high_pain": "Pain was {pain} of 10 on {date}.",
        "high_effort": "Recent effort was {efforts}: a mean of {mean_effort} of 5.",
        "target_reached": (
            "The last 3 sessions scored {scores}, each at least {target_percent}% of the target of "
            "{target_score}, with mean effort {mean_effort}."
        ),
        "short_sessions": (
            "The last 3 days of practice lasted {daily_minutes} minutes, each under half of the planned "
            "{planned_minutes}."
        ),
        "uncovered_domain": "{domain} was assessed at {domain_score} of 10 and has no exercise in the plan.",
    },
    "de": {
        "high_pain": "Der Schmerz lag am {date} bei {pain} von 10.",
        "high_effort": "Die Anstrengung lag zuletzt bei {efforts}: im Mittel {mean_effort} von 5.",
        "target_reached": (
            "Die letzten 3 Einheiten ergaben {scores} Punkte, jeweils mindestens {target_percent} % des "
            "Zielwerts {target_score}, bei mittlerer Anstrengung {mean_effort}."
        ),
        "short_sessions": (
            "An den letzten 3 Übungstagen wurden {daily_minutes} Minuten geübt, jeweils weniger als die "
            "Hälfte der geplanten {planned_minutes}."
        ),
        "uncovered_domain": "{domain} wurde mit {domain_score} von 10 bewertet und hat keine Übung im Plan.",
    },
    "es": {
        "high_pain": "El dolor fue de {pain} sobre 10 el {date}.",
        "high_effort": "El esfuerzo reciente fue {efforts}: una media de {mean_effort} sobre 5.",
        "target_reached": (
            "Las últimas 3 sesiones obtuvieron {scores} puntos, cada una al menos el {target_percent} % del "
            "objetivo de {target_score}, con un esfuerzo medio de {mean_effort}."
        ),
        "short_sessions": (
            "Los últimos 3 días de práctica duraron {daily_minutes} minutos, cada uno menos de la mitad de "
            "los {planned_minutes} previstos."
        ),
        "uncovered_domain": "{domain} se valoró con {domain_score} sobre 10 y no tiene ejercicio en el plan.",
    },
}

CONCLUSION_TEMPLATES = {
    "en": {
        ("high_pain", "level"): "Pain of 7 or more calls for an easier level.",
        ("high_pain", "dose"): "The level is already the lowest, so sessions get shorter.",
        ("high_pain", "remove"): "The level and the minutes are already the lowest.",
        ("high_effort", "level"): "A mean of 4 or more calls for an easier level.",
        ("high_effort", "dose"): "The level is already the lowest, so sessions get shorter.",
        ("target_reached", "remove"): "This is the top level, and the domain is at {domain_score} of 10.",
    },
    "de": {
        ("high_pain", "level"): "Ab Schmerz 7 ist eine leichtere Stufe angezeigt.",
        ("high_pain", "dose"): "Die Stufe ist schon die niedrigste, daher werden die Einheiten kürzer.",
        ("high_pain", "remove"): "Stufe und Dauer sind schon am niedrigsten.",
        ("high_effort", "level"): "Ab einem Mittel von 4 ist eine leichtere Stufe angezeigt.",
        ("high_effort", "dose"): "Die Stufe ist schon die niedrigste, daher werden die Einheiten kürzer.",
        (
            "target_reached",
            "remove",
        ): "Das ist die höchste Stufe, und der Bereich liegt bei {domain_score} von 10.",
    },
    "es": {
        ("high_pain", "level"): "Un dolor de 7 o más pide un nivel más fácil.",
        ("high_pain", "dose"): "El nivel ya es el más bajo, así que se acortan las sesiones.",
        ("high_pain", "remove"): "El nivel y los minutos ya son los más bajos.",
        ("high_effort", "level"): "Una media de 4 o más pide un nivel más fácil.",
        ("high_effort", "dose"): "El nivel ya es el más bajo, así que se acortan las sesiones.",
        ("target_reached", "remove"): "Es el nivel más alto y el área está en {domain_score} sobre 10.",
    },
}

"""User-facing text of the password reset mail and page, by language."""

from alecrim.auth.schemas import Language

RESET_TEXTS: dict[Language, dict[str, str]] = {
    "en": {
        "mail_subject": "Reset your Alecrim password",
        "mail_body": (
            "Open this link to choose a new password. It works once, for one hour.\n\n{link}\n\n"
            "If you did not ask for it, ignore this message. Your password stays the same.\n"
        ),
        "form_title": "Choose a new password",
        "form_text": "You will be signed out on all your phones.",
        "password_label": "New password",
        "password_hint": "At least 8 characters",
        "too_short": "Use at least 8 characters.",
        "too_long": "This password is too long. Use up to 72 letters; accents count twice.",
        "submit": "Save password",
        "done_title": "Password changed",
        "done_text": "Go back to Alecrim and sign in with your new password.",
        "expired_title": "This link has expired",
        "expired_text": "A link works once, for one hour. Ask for a new one in the app.",
    },
    "pt-BR": {
        "mail_subject": "Redefina sua senha do Alecrim",
        "mail_body": (
            "Abra este link para escolher uma nova senha. Ele funciona uma vez, por uma hora."
            "\n\n{link}\n\nSe você não fez este pedido, ignore esta mensagem. Sua senha não muda.\n"
        ),
        "form_title": "Escolha uma nova senha",
        "form_text": "Você sairá da conta em todos os seus celulares.",
        "password_label": "Nova senha",
        "password_hint": "Pelo menos 8 caracteres",
        "too_short": "Use pelo menos 8 caracteres.",
        "too_long": "Esta senha é longa demais. Use até 72 letras; acentos contam em dobro.",
        "submit": "Salvar senha",
        "done_title": "Senha alterada",
        "done_text": "Volte ao Alecrim e entre com a nova senha.",
        "expired_title": "Este link expirou",
        "expired_text": "Um link funciona uma vez, por uma hora. Peça outro no aplicativo.",
    },
}

import unicodedata


def remove_accents(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text)
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))

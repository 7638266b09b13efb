from functools import cache
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import NullTranslations, Translations
from flask import request
from flask_babel import Domain, get_locale

LANGUAGE_COOKIE = "language"
LOCALES = ("pt_BR", "en")
SOURCE_LOCALE = "en"
TRANSLATIONS_DIRECTORY = Path(__file__).parent / "translations"


class SourceCatalogDomain(Domain):
    """Compiles the .po files in memory, so that no .mo file can be missing or stale."""

    def get_translations(self) -> NullTranslations:
        return _load_translations(str(get_locale()))


def activate_catalog() -> None:
    SourceCatalogDomain().as_default()


def select_locale() -> str:
    chosen_locale = request.cookies.get(LANGUAGE_COOKIE, "")
    if chosen_locale in LOCALES:
        return chosen_locale
    return request.accept_languages.best_match(LOCALES, default=LOCALES[0])


def get_language_tag() -> str:
    return str(get_locale()).replace("_", "-")


@cache
def _load_translations(locale: str) -> NullTranslations:
    if locale == SOURCE_LOCALE:
        return Translations()
    compiled_catalog = BytesIO()
    with (TRANSLATIONS_DIRECTORY / f"{locale}.po").open("rb") as source:
        write_mo(compiled_catalog, read_po(source))
    compiled_catalog.seek(0)
    return Translations(compiled_catalog)

"""The roster's columns and the headers that name them."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from coldre.clubs.models import RecordType
from coldre.clubs.text import fold_text
from coldre.console.spreadsheet import cells


@dataclass(frozen=True, slots=True)
class Column:
    record_type: RecordType
    field: str
    parse: Callable[[str], object]
    headers: str
    """Accepted headers, separated by commas, folded and without spaces or filler words."""


_MEMBER, _LICENCE, _FIREARM = RecordType.MEMBER, RecordType.LICENCE, RecordType.FIREARM

COLUMNS = (
    Column(
        _MEMBER,
        "name",
        cells.parse_name,
        "nome,nomecompleto,nomeassociado,nomesocio,name,fullname,membername",
    ),
    Column(
        _MEMBER,
        "email",
        cells.parse_email,
        "email,enderecoemail,emailassociado,emailsocio,emailaddress,memberemail",
    ),
    Column(_MEMBER, "active", cells.parse_status, "situacao,ativo,status,active"),
    Column(
        _MEMBER,
        "since",
        cells.parse_date,
        "associadodesde,sociodesde,filiadodesde,desde,filiacao,admissao,membersince,since",
    ),
    Column(
        _LICENCE,
        "number",
        cells.parse_identifier,
        "cr,certificadoregistro,licence,license,licencecr,licensecr",
    ),
    Column(
        _LICENCE,
        "issue_date",
        cells.parse_date,
        "emissaocr,expedicaocr,cremissao,crissue,licenceissue,licenseissue",
    ),
    Column(
        _LICENCE,
        "expiry_date",
        cells.parse_date,
        "validadecr,vencimentocr,crvalidade,crexpiry,licenceexpiry,licenseexpiry",
    ),
    Column(
        _FIREARM,
        "type",
        cells.parse_firearm_type,
        "tipo,tipoarma,especie,especiearma,type,firearmtype",
    ),
    Column(_FIREARM, "make", cells.parse_text, "marca,fabricante,make,manufacturer"),
    Column(_FIREARM, "model", cells.parse_identifier, "modelo,model"),
    Column(_FIREARM, "calibre", cells.parse_calibre, "calibre,caliber,cal"),
    Column(_FIREARM, "serial", cells.parse_serial, "serie,seriearma,serial"),
    Column(
        _FIREARM,
        "registration_no",
        cells.parse_identifier,
        "registro,craf,sigma,sinarm,registrocraf,registration,registrationcraf",
    ),
)

_COLUMNS_BY_HEADER = {header: column for column in COLUMNS for header in column.headers.split(",")}
_DATE_WORDS = frozenset(("data", "date"))
_FILLER_WORDS = _DATE_WORDS.union(
    ("de", "do", "da", "of", "n", "o", "no", "nr", "num", "numero", "number")
)
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")


def find_column(header: str) -> Column | None:
    """Match "Nº de Série", "NUMERO_SERIE" and "série" to the column with the header "serie"."""
    words = re.findall(r"[a-z0-9]+", fold_text(_CAMEL_CASE_BOUNDARY.sub(" ", header)))
    column = _COLUMNS_BY_HEADER.get("".join(word for word in words if word not in _FILLER_WORDS))
    # "Data do CR" reduces to "cr", but does not hold the CR number.
    if column and column.parse is not cells.parse_date and _DATE_WORDS.intersection(words):
        return None
    return column

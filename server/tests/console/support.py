from io import BytesIO

from bs4 import BeautifulSoup

HEADER = "Name;Email;CR number;CR expiry date;Type;Make;Model;Calibre;Serial number"
ANA_ROW = "Ana Conceição;ana@example.com;000123;31/01/2090;Pistol;Taurus;G3;9x19mm;007741"


def build_csv(*rows):
    return "\n".join([HEADER, *rows]).encode()


def save_workbook(workbook):
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def parse_html(response):
    return BeautifulSoup(response.text, "html.parser")


def select_texts(response, selector):
    return [" ".join(element.text.split()) for element in parse_html(response).select(selector)]


def add_member(staff, name="Ana", email="ana@example.com"):
    """Add a member through the form, and return their id."""
    response = staff.submit("/members/new", name=name, email=email, since="2020-05-01")
    return response.request.path.rsplit("/", 1)[1]


def list_member_names(staff, **query):
    return select_texts(staff.visit("/members", **query), ".row-link")

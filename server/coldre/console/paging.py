from typing import Any

from flask import request
from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import Select

from coldre.extensions import db

PAGE_SIZE = 25
_MAX_PAGE_NUMBER = 1_000_000


def paginate(statement: Select[Any]) -> Pagination:
    """Return the page that the query string names, or the last one if it is past the end."""
    page_number = min(request.args.get("page", 1, type=int), _MAX_PAGE_NUMBER)
    page = db.paginate(statement, page=page_number, per_page=PAGE_SIZE, error_out=False)
    if page.page > page.pages > 0:
        return db.paginate(statement, page=page.pages, per_page=PAGE_SIZE)
    return page

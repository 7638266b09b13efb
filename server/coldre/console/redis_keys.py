from flask import current_app


def build_redis_key(*parts: object) -> str:
    return f"{current_app.config['REDIS_KEY_PREFIX']}console:{':'.join(map(str, parts))}"

def test_health_is_ok_when_postgresql_and_redis_respond(client):
    assert client.get("/health").json == {"status": "ok"}

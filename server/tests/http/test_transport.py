from tests.support.clients import read_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_is_ok_with_a_database(client):
    assert await client.get_json("/health") == {"status": "ok"}


async def test_unknown_path_has_the_error_shape(client):
    assert read_error(await client.get("/school/unknown")) == (404, "not_found")


async def test_malformed_json_is_a_validation_error(client):
    response = await client.post("/auth/code", content=b"{\xff", headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation_failed")


async def test_json_over_2_mb_is_refused(school):
    response = await school.post("/scans", json={"padding": "x" * 2 * 1024 * 1024})

    assert read_error(response) == (413, "payload_too_large")


async def test_chunked_body_over_the_limit_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield bytes(1024 * 1024)

    response = await client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


async def test_responses_are_compressed(mother):
    assert (await mother.get("/children")).headers["Content-Encoding"] == "gzip"


async def test_responses_are_kept_out_of_http_caches(mother):
    assert (await mother.get("/children")).headers["Cache-Control"] == "no-store"

from tests.openapi_document import OPERATIONS, UNKNOWN_RESOURCES

FILE_OPERATION_IDS = ("upload_course", "import_workout")
BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.media_type is not None]


async def test_oversized_body_gets_413_before_it_is_read(client, organizer):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"{}")
        yield b"{}"

    for operation in BODY_OPERATIONS:
        size_bytes = 100 * 1024 * 1024 if operation.id in FILE_OPERATION_IDS else 256 * 1024 + 1
        headers = organizer.auth_headers | {"Content-Type": operation.media_type, "Content-Length": str(size_bytes)}
        path = operation.path.format_map(UNKNOWN_RESOURCES)

        response = await client.request(operation.method, path, headers=headers, content=stream_body())

        assert (response.status_code, read_chunks) == (413, []), operation.id

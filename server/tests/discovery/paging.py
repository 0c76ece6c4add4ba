def list_all_pages(client, path, **params):
    items = []
    while True:
        page = client.get(path, params=params).json()
        items.extend(page["items"])
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]

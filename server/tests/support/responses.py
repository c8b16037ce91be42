def get_status_and_code(response):
    return response.status_code, response.json["code"]


def get_field_errors(response):
    assert get_status_and_code(response) == (422, "invalid_input")
    return response.json["fieldErrors"]


def sort_status_codes(responses):
    return sorted(response.status_code for response in responses)

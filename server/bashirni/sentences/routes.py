from bashirni.core.access import public
from bashirni.core.api import Blueprint
from bashirni.sentences.parser import ParsedSentence, parse_sentence
from bashirni.sentences.schemas import ParsedSentenceSchema, SentenceSchema

blueprint = Blueprint("sentences", __name__)


@blueprint.post("/searches/parse")
@public
@blueprint.arguments(SentenceSchema)
@blueprint.response(200, ParsedSentenceSchema)
def parse_search_sentence(body: dict[str, str]) -> ParsedSentence:
    """Read search criteria from a sentence. An unclear part stays unset and is returned."""
    return parse_sentence(body["text"])

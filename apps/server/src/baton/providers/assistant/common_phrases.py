"""Recognizes greetings, thanks and requests for a person, in every listed language."""

from baton.core.text import collapse_whitespace
from baton.providers.assistant.language import LANGUAGES
from baton.providers.assistant.words import compile_phrase_pattern, normalize_text

COURTESY_REPLIES = {
    phrase: reply
    for language in LANGUAGES.values()
    for phrases, reply in [
        (language.greetings, language.greeting_reply),
        (language.thanks, language.thanks_reply),
    ]
    for phrase in phrases
}
COURTESY_PATTERN = compile_phrase_pattern(COURTESY_REPLIES)
ACKNOWLEDGEMENT_WORDS = {"ok", "okay", "oh", "ah", "cool", "great", "perfect", "awesome", "vale"}
PERSON_REQUEST_PATTERN = compile_phrase_pattern(
    phrase for language in LANGUAGES.values() for phrase in language.person_requests
)


def remove_courtesy_phrases(text: str) -> str:
    """Return normalized `text` without its greetings and thanks."""
    return collapse_whitespace(COURTESY_PATTERN.sub("", normalize_text(text)))


def find_courtesy_reply(text: str) -> str | None:
    """Return the reply to a message that is only a greeting or thanks."""
    phrases = COURTESY_PATTERN.findall(normalize_text(text))
    if phrases and ACKNOWLEDGEMENT_WORDS.issuperset(remove_courtesy_phrases(text).split()):
        return COURTESY_REPLIES[phrases[-1]]
    return None


def is_person_request(text: str) -> bool:
    return PERSON_REQUEST_PATTERN.search(normalize_text(text)) is not None

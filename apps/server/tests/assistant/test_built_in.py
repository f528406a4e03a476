import pytest

from baton.providers.assistant.built_in import find_reply

HOURS = "Monday to Saturday, 7:00 to 18:00."
DECAF = "Yes, in 250 g bags."
DELIVERY = "In 2 to 3 days."
QUESTIONS = f"""
When are you open?
{HOURS}

Do you sell decaf beans?
{DECAF}

When will my order arrive?
{DELIVERY}
"""
PARAGRAPHS = """
We are open on weekdays from 8:30 to 17:30.

Free parking is behind the building.

Teeth whitening is £250.

Late cancellations of an appointment cost £20.
"""


@pytest.mark.parametrize(
    ("question", "expected_reply"),
    [
        ("WHEN ARE YOU OPEN", HOURS),
        ("Hi, what are your opening hours? Thanks!", HOURS),
        ("are you open on saturday?", HOURS),
        ("Do you have decaf beans? ☕️", DECAF),
        ("when does my order arrive", DELIVERY),
    ],
)
def test_reworded_question_is_answered(question, expected_reply):
    assert find_reply(QUESTIONS, question) == expected_reply


@pytest.mark.parametrize(
    ("question", "expected_reply"),
    [
        ("when are you opne", HOURS),
        ("do you sell decaff beans", DECAF),
        ("do you sell décaf beans", DECAF),
        ("when will my order arive", DELIVERY),
    ],
)
def test_typo_is_tolerated(question, expected_reply):
    assert find_reply(QUESTIONS, question) == expected_reply


@pytest.mark.parametrize(
    "question",
    [
        "Do you sell gift cards?",
        "Do you sell green beans?",
        "Do you sell decaf tea?",
        "Do you sell jeans?",
        "Can I cancel my order?",
        "How do I open an account?",
        "Why are you open?",
    ],
)
def test_near_miss_is_handed_off(question):
    assert find_reply(QUESTIONS, question) is None


@pytest.mark.parametrize(
    "complaint",
    ["My order never arrived", "My order didn’t arrive", "The decaf beans taste of cardboard"],
)
def test_complaint_that_shares_words_is_handed_off(complaint):
    assert find_reply(QUESTIONS, complaint) is None


@pytest.mark.parametrize(
    ("question", "expected_reply"),
    [
        ("When are you open?", "We are open on weekdays from 8:30 to 17:30."),
        ("is there parking", "Free parking is behind the building."),
        ("How much is whitening?", "Teeth whitening is £250."),
        ("My teeth hurt", None),
        ("I will be late", None),
        ("When is my appointment?", None),
    ],
)
def test_paragraph_answers_only_questions_about_it(question, expected_reply):
    assert find_reply(PARAGRAPHS, question) == expected_reply


@pytest.mark.parametrize(
    ("known_question", "question", "near_miss"),
    [
        ("¿Hacen envíos a domicilio?", "tienen envio a domicilio", "¿Hacen tartas a domicilio?"),
        ("Vocês aceitam cartão?", "aceita cartao", "Vocês aceitam cheque?"),
        ("Quels sont vos horaires ?", "vos horaires svp", "Quels sont vos tarifs ?"),
        ("Wann haben Sie geöffnet?", "wann habt ihr offen", "Wann haben Sie Urlaub?"),
        ("У вас есть доставка?", "можно доставку?", "У вас есть парковка?"),
        ("هل لديكم توصيل؟", "عندكم توصيل؟", "هل لديكم مواقف؟"),
        ("क्या आप डिलीवरी करते हैं?", "डिलीवरी है क्या", "क्या आप मरम्मत करते हैं?"),
        ("可以送货吗？", "你们送货吗", "可以退货吗？"),
        ("営業時間は何時ですか？", "営業時間は？", "配達時間は何時ですか？"),
        ("Kan jag betala med kort?", "betala med kort?", "Kan jag betala med swish?"),
    ],
)
def test_other_language_separates_rewording_from_near_miss(known_question, question, near_miss):
    knowledge = f"{known_question}\n24/7"

    assert (find_reply(knowledge, question), find_reply(knowledge, near_miss)) == ("24/7", None)


@pytest.mark.parametrize(
    ("message", "expected_reply"),
    [
        ("Hello! 👋", "Hello! How can I help?"),
        ("ok, thank you", "You’re welcome!"),
        ("Hola, buenos días", "¡Hola! ¿En qué puedo ayudarte?"),
        ("Спасибо", "Пожалуйста!"),
    ],
)
def test_greeting_or_thanks_gets_reply_in_its_language(message, expected_reply):
    assert find_reply("", message) == expected_reply


def test_knowledge_replaces_default_greeting():
    assert find_reply("Q: Hello\nA: Welcome to Fernhill!", "hello!") == "Welcome to Fernhill!"


@pytest.mark.parametrize(
    "message", ["When are you open? I want to talk to someone", "Quiero hablar con una persona"]
)
def test_request_for_person_is_handed_off(message):
    assert find_reply(QUESTIONS, message) is None


@pytest.mark.parametrize("message", ["👍", "?", "ok", "When are you open? " * 30])
def test_message_without_one_clear_question_is_handed_off(message):
    assert find_reply(QUESTIONS, message) is None


@pytest.mark.parametrize(
    ("question", "expected_reply"),
    [
        ("Can I track my birthday parcel?", "Use your link."),
        ("Can I cancel the tracked parcel?", None),
    ],
)
def test_four_phrasings_allow_extra_words_except_an_action(question, expected_reply):
    phrasings = "Can I track my parcel?\nTrack a parcel?\nParcel tracking?\nIs my parcel tracked?"

    assert find_reply(f"{QUESTIONS}\n{phrasings}\nUse your link.", question) == expected_reply


def test_question_that_fits_two_entries_is_handed_off():
    knowledge = "How much is a small cake?\n£10.\n\nHow much is a large cake?\n£20."

    assert find_reply(knowledge, "How much is a cake?") is None

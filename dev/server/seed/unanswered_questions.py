from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.models.message import Message
from baton.modules.assistant.unanswered_questions import record_unanswered_question

# Customer messages of the sample conversations that an agent answered.
QUESTION_TEXTS = ["Can I change my address?", "Could you send the invoice for order 4790?"]


def store_sample_unanswered_questions(session: Session) -> None:
    for question in session.scalars(select(Message).where(Message.body.in_(QUESTION_TEXTS))):
        record_unanswered_question(session, question)

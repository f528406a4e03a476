from baton.core.tasks import Task
from baton.modules.assistant.backlog import answer_waiting_conversations
from baton.modules.assistant.replies import answer_message, hand_off_unanswered_message
from baton.modules.conversations.jobs import AnswerMessageJob, AnswerWaitingConversationsJob

TASKS = [
    Task(AnswerMessageJob, answer_message, handle_failure=hand_off_unanswered_message),
    Task(AnswerWaitingConversationsJob, answer_waiting_conversations),
]

from baton.models.conversation import ConversationMode, ConversationStatus
from baton.models.message import MessageSender
from dev.server.seed.accounts import Team
from dev.server.seed.conversation_writer import SampleConversation, build_message

CUSTOMER = MessageSender.CUSTOMER
BOT = MessageSender.BOT
MINUTES_PER_DAY = 24 * 60


def build_sample_conversations(team: Team) -> list[SampleConversation]:
    return [
        SampleConversation(
            "Priya Nair",
            "+447700900123",
            [
                build_message(CUSTOMER, 4, "Hello, my travel mug came this morning."),
                build_message(CUSTOMER, 3, "The lid arrived cracked. Can you help?"),
            ],
            mode=ConversationMode.HUMAN,
            is_unread=True,
        ),
        SampleConversation(
            "Tomás Barros",
            "+12025550143",
            [
                build_message(CUSTOMER, 13, "Hi! Do you deliver to Lisbon?"),
                build_message(BOT, 12.9, "Yes. Delivery in the EU takes 3 to 5 working days."),
                build_message(CUSTOMER, 9, "Great. And when does the shop open on Saturday?"),
                build_message(BOT, 8.9, "We open at 8:00 on Saturdays."),
            ],
            is_unread=True,
        ),
        SampleConversation(
            "Hana Kim",
            None,
            [
                build_message(CUSTOMER, 41, "Could you send the invoice for order 4790?"),
                build_message(team.admin, 36, "Of course. It is on its way to your inbox."),
            ],
            ConversationStatus.IN_PROGRESS,
            ConversationMode.HUMAN,
            team.admin,
        ),
        SampleConversation(
            "Omar Aziz",
            "+447700900124",
            [
                build_message(CUSTOMER, MINUTES_PER_DAY + 68, "Is order 4821 ready to collect?"),
                build_message(team.agent, MINUTES_PER_DAY + 60, "Not yet. I will let you know."),
            ],
            ConversationStatus.IN_PROGRESS,
            ConversationMode.HUMAN,
            team.agent,
        ),
        SampleConversation(
            "Lena Weber",
            None,
            [
                build_message(CUSTOMER, 2 * MINUTES_PER_DAY + 9, "Can I change my address?"),
                build_message(team.second_agent, 2 * MINUTES_PER_DAY + 4, "Done, it is updated."),
                build_message(CUSTOMER, 2 * MINUTES_PER_DAY, "Perfect, thank you! 🙌"),
            ],
            ConversationStatus.CLOSED,
            ConversationMode.HUMAN,
            team.second_agent,
        ),
        SampleConversation(
            "Diego Cruz",
            "+12025550187",
            [
                build_message(CUSTOMER, 3 * MINUTES_PER_DAY + 1, "How long does delivery take?"),
                build_message(BOT, 3 * MINUTES_PER_DAY, "Delivery takes 2 to 3 days."),
            ],
            ConversationStatus.CLOSED,
        ),
    ]

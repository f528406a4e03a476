"""The WhatsApp account of the sample workspace."""

PHONE_NUMBER_ID = "100000000000001"
# A second number of the account, which no sample workspace uses.
UNCONNECTED_PHONE_NUMBER_ID = "100000000000002"
BUSINESS_ACCOUNT_ID = "200000000000001"
DISPLAY_PHONE_NUMBER = "12025550100"
FORMATTED_PHONE_NUMBER = "+1 202-555-0100"
VERIFIED_NAME = "Fernhill Coffee"
ACCESS_TOKEN = "dev-whatsapp-access-token"
APP_SECRET = "dev-whatsapp-app-secret"
VERIFY_TOKEN = "dev-whatsapp-verify-token"

"""The WhatsApp account of the sample workspace."""

PHONE_NUMBER_ID = "100000000000001"
BUSINESS_ACCOUNT_ID = "200000000000001"
DISPLAY_PHONE_NUMBER = "12025550100"
ACCESS_TOKEN = "dev-whatsapp-access-token"
APP_SECRET = "dev-whatsapp-app-secret"
VERIFY_TOKEN = "dev-whatsapp-verify-token"

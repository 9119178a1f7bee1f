"""The API with CORS, which only the browser preview needs."""

from flask_cors import CORS

from cotalume.app import create_api_app

app = create_api_app()
CORS(app, max_age=600)

# One image for the API, the Celery worker, Celery beat and the back office. Build it from the repository's root.
FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1 \
    PYTHONPATH=/app \
    DOCUMENTS_DIRECTORY=/var/lib/cotalume/documents

RUN useradd --uid 10001 --user-group --no-create-home --shell /usr/sbin/nologin cotalume \
    && install --directory --owner cotalume --group cotalume --mode 700 "$DOCUMENTS_DIRECTORY"

WORKDIR /app
COPY server/requirements.txt ./
RUN pip install --no-cache-dir --require-hashes --requirement requirements.txt

COPY deploy/gunicorn.conf.py ./
COPY server/migrations migrations
COPY server/cotalume cotalume

USER 10001:10001
EXPOSE 8000
CMD ["gunicorn", "--config", "gunicorn.conf.py"]

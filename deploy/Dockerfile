# Build from the repository root: docker build --file deploy/Dockerfile server

FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-interaction --compile

FROM python:3.11-slim-bookworm
RUN useradd --uid 10001 tumako && install --directory --owner tumako /var/lib/tumako/media
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY migrations migrations
COPY tumako tumako
ENV API_HOST=0.0.0.0 \
    FLASK_APP=tumako.production \
    MEDIA_DIRECTORY=/var/lib/tumako/media \
    PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1
USER tumako
EXPOSE 8000
CMD ["python", "-m", "tumako.serve"]

FROM python:3.11-slim AS base

# The worker verifies the outlets' certificates against the system's trust store.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/*
WORKDIR /srv/yelpaze


FROM base AS build

RUN python -m venv /opt/poetry && /opt/poetry/bin/pip install --no-cache-dir "poetry>=2.5,<3"
COPY pyproject.toml poetry.lock poetry.toml ./
RUN /opt/poetry/bin/poetry install --only main --no-root --compile
COPY alembic.ini gunicorn.conf.py ./
COPY migrations migrations
COPY yelpaze yelpaze
RUN /opt/poetry/bin/poetry install --only-root


FROM base

RUN useradd --uid 10001 --no-create-home --shell /usr/sbin/nologin yelpaze
COPY --from=build /srv/yelpaze .
ENV PATH=/srv/yelpaze/.venv/bin:$PATH PYTHONUNBUFFERED=1
USER 10001
EXPOSE 8000
HEALTHCHECK --interval=30s --timeout=10s --start-period=15s \
    CMD ["python", "-c", "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')"]
CMD ["gunicorn", "--bind", "0.0.0.0:8000"]

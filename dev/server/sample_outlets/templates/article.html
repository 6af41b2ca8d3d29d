<!doctype html>
<html lang="tr" style="--brand: {{ outlet.color }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="description" content="{{ article.summary }}" />
    <title>{{ article.title }} | {{ outlet.name }}</title>
    <link rel="icon" href="data:," />
    <style>
      {% include "article.css" %}
    </style>
  </head>
  <body>
    <header>
      <span class="logo" aria-hidden="true">{{ outlet.name | first }}</span>
      <span>
        <strong>{{ outlet.name }}</strong>
        <small>{{ outlet.tagline }}</small>
      </span>
    </header>
    <main>
      {% set published_at = site.get_publication_time(article) %}
      <article>
        <p class="label">{{ article.section_name }}</p>
        <h1>{{ article.title }}</h1>
        <p class="summary">{{ article.summary }}</p>
        <p class="byline">
          Haber Merkezi ·
          <time datetime="{{ published_at.isoformat(timespec='seconds') }}">
            {{ published_at.strftime("%d.%m.%Y %H:%M") }}
          </time>
        </p>
        {% if article.event.illustration %}
        <img src="{{ site.get_image_url(article) }}" alt="" />
        {% endif %}
        <div class="text">
          {% for paragraph in article.event.paragraphs %}
          <p>{{ paragraph }}</p>
          {% endfor %}
        </div>
        <p class="notice">
          Bu sayfa Yelpaze'yi denemek için yazılmış bir örnektir. {{ outlet.name }} ve anlatılan
          olay kurgudur.
        </p>
      </article>
      <nav aria-labelledby="other-articles">
        <h2 class="label" id="other-articles">Son haberler</h2>
        {% for other in other_articles %}
        <a href="{{ other.path }}">
          <span><small>{{ other.section_name }}</small>{{ other.title }}</span>
          {% if other.event.illustration %}
          <img src="{{ site.get_image_url(other) }}" alt="" />
          {% endif %}
        </a>
        {% endfor %}
      </nav>
    </main>
  </body>
</html>

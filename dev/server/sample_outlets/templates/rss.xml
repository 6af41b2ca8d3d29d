<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/">
  <channel>
    <title>{{ outlet.name }}</title>
    <link>https://{{ outlet.domain }}/</link>
    <description>{{ outlet.tagline }}</description>
    <language>tr</language>
    {%- for article in articles %}
    <item>
      <title>{{ article.title }}</title>
      <link>{{ site.get_article_url(article) }}</link>
      <description>{{ article.summary }}</description>
      <category>{{ article.section_name }}</category>
      <pubDate>{{ site.get_publication_time(article) | rfc_2822 }}</pubDate>
      {%- if article.event.illustration %}
      <media:content url="{{ site.get_image_url(article) }}" type="image/svg+xml" />
      {%- endif %}
    </item>
    {%- endfor %}
  </channel>
</rss>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="robots" content="noindex" />
    {%- if race %}
    {%- set description = "Live ranking, results and splits. %d %s." % (race.date.day, race.date.strftime("%B %Y")) %}
    <title>{{ race.name }} · Chipless</title>
    <meta name="description" content="{{ description }}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Chipless" />
    <meta property="og:title" content="{{ race.name }}" />
    <meta property="og:description" content="{{ description }}" />
    <meta property="og:url" content="{{ public_url }}/r/{{ slug }}" />
    <meta property="og:image" content="{{ public_url }}/r/{{ files.icon }}" />
    <meta property="og:image:alt" content="The Chipless logo" />
    <meta name="twitter:card" content="summary" />
    {%- else %}
    <title>Chipless</title>
    {%- endif %}
    <link rel="icon" href="/r/{{ files.logo }}" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/r/{{ files.icon }}" />
    {%- for stylesheet in files.stylesheets %}
    <link rel="stylesheet" href="/r/{{ stylesheet }}" />
    {%- endfor %}
    <script type="module" src="/r/{{ files.script }}"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to see the ranking.</noscript>
    <div id="root" data-slug="{{ slug }}"></div>
  </body>
</html>

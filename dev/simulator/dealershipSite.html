<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>DEALERSHIP_NAME</title>
    <link rel="stylesheet" href="FONTS_URL" />
    <style>
      body {
        margin: 0;
        background: #faf7f1;
        color: #12293d;
        font:
          16px/1.45 Georgia,
          serif;
      }
      header {
        padding: 18px 22px 0;
        background: linear-gradient(#0e2a44, #23608c);
        color: #fff;
      }
      header p {
        margin: 0;
        font:
          700 12px system-ui,
          sans-serif;
        letter-spacing: 2px;
        text-transform: uppercase;
      }
      h1 {
        margin: 28px 0 8px;
        font-size: 30px;
        font-weight: 400;
        line-height: 1.15;
      }
      svg {
        display: block;
        margin: 0 -22px;
      }
      dl {
        margin: 6px 22px 96px;
      }
      dl div {
        display: flex;
        justify-content: space-between;
        padding: 13px 0;
        border-bottom: 1px solid #e2dacb;
      }
      dd {
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <header>
      <p>DEALERSHIP_NAME</p>
      <h1>Service that keeps you on the road.</h1>
      <svg viewBox="0 0 390 150" aria-hidden="true">
        <circle cx="312" cy="58" r="30" fill="#f4c36b" />
        <path d="M0 96c70-34 120-26 190-8s130-22 200-10v72H0z" fill="#17466b" />
        <path d="M0 128h390v22H0z" fill="#0b2033" />
        <path
          d="M68 114V98q0-12 14-14l32-5 28-24q8-6 20-6h62q12 0 20 7l28 24 38 7q14 3 14 15v12q0 4-4 4H72q-4 0-4-4z"
          fill="#f3efe6"
        />
        <path d="m128 79 21-18q5-4 13-4h26v22zm68 0V57h27q9 0 15 5l20 17z" fill="#23608c" />
        <g fill="#c9d3dc" stroke="#0b2033" stroke-width="10">
          <circle cx="122" cy="116" r="14" />
          <circle cx="270" cy="116" r="14" />
        </g>
      </svg>
    </header>
    <dl>
      <div>
        <dt>Oil change</dt>
        <dd>$69.95</dd>
      </div>
      <div>
        <dt>Tire rotation</dt>
        <dd>$29.95</dd>
      </div>
      <div>
        <dt>Brake inspection</dt>
        <dd>Free</dd>
      </div>
    </dl>
    <script src="/api/widget.js" data-dealership="DEALERSHIP_ID" async></script>
  </body>
</html>

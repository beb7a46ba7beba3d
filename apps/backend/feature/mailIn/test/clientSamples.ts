// One report, written by us in the shape that each mail client gives it. None is a recording.

export const LONG =
  "Shipped the new pricing page to all customers in Zürich and told the sales team about it #launch";
export const EXPECTED = [
  `progress: ${LONG}`,
  "progress: Fixed R&D’s export",
  "plans: Interview three customers",
  "problems: Waiting for legal",
];

const SECTIONS = [
  ["Progress:", [LONG, "Fixed R&amp;D’s export"]],
  ["Plans:", ['Interview <a href="https://crm.example.test/list#three">three customers</a>']],
  ["Problems:", ["Waiting for legal"]],
];
const report = (heading, item, list = (items) => items) =>
  SECTIONS.map(([name, items]) => heading(name) + list(items.map(item).join(""))).join("\r\n");
const inDivs = (attributes, bullet) =>
  report(
    (name) => `<div${attributes}>${name}</div>`,
    (text) => `<div${attributes}>${bullet}${text}</div>`,
  );
const inLists = report(
  (name) => `<div><b>${name}</b></div>`,
  (text) => `<li><p>${text}</p></li>`,
  (items) => `<ul>${items}</ul>`,
);

const OLD_HTML =
  "<p>Your report is due.</p><h2>Plans:</h2><ul><li>An old plan</li></ul><p>Problems:<br>An old problem</p>";
const OLD = "Your report is due.\n\nPlans:\n- An old plan\n\nProblems:\n- An old problem";
const QUOTED = OLD.replace(/^/gm, "> ");
const REST = "Fixed R&D’s export\n\nPlans: Interview three customers\n\nProblems:\nWaiting for legal";

export const HTML_SAMPLES = {
  Gmail: `<div dir="ltr"><div>Hi all,</div><div><br></div>${inLists}<span class="gmail_signature_prefix">-- </span><br>
    <div dir="ltr" class="gmail_signature">Head of Product<br>+41 44 555 01 00</div></div><br>
    <div class="gmail_quote gmail_quote_container"><div dir="ltr" class="gmail_attr">On Fri, Feb 12, 2027 at 3:00\u202fPM Quarterbeat
    &lt;<a href="mailto:okr@example.test">okr@example.test</a>&gt; wrote:<br></div><blockquote class="gmail_quote">${OLD_HTML}</blockquote></div>`,

  "Gmail in Japanese, below the quote": `<div class="gmail_quote"><div class="gmail_attr">2027年2月12日(金) 15:00 Quarterbeat &lt;okr@example.test&gt;:<br></div>
    <blockquote class="gmail_quote">${OLD_HTML}</blockquote><div><br></div>${inLists}</div>`,

  "Outlook for Windows": `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><style><!-- p.MsoNormal {margin:0cm;} --></style>
    <!--[if gte mso 9]><xml><o:shapedefaults spidmax="1026" /></xml><![endif]--></head><body><div class=WordSection1>
    ${report(
      (name) => `<p class=MsoNormal><b>${name}<o:p></o:p></b></p>`,
      (text, index) =>
        `<p class=MsoListParagraph style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:Ignore'>${index ? "o" : "·"}<span>&nbsp;&nbsp;&nbsp;\r\n</span></span><![endif]>${text.replace(" page ", "\r\npage ")}<o:p></o:p></p>`,
    )}
    <p class=MsoNormal><o:p>&nbsp;</o:p></p><p class=MsoNormal>Kind regards,</p><table><tr><td><img alt="Logo"></td><td>Head of Product</td></tr></table>
    <div style='border:none;border-top:solid #E1E1E1 1.0pt'><p class=MsoNormal><b>From:</b> Quarterbeat &lt;okr@example.test&gt; <br>
    <b>Sent:</b> Friday, February 12, 2027 3:00 PM<br><b>To:</b> Ann Lee<br><b>Subject:</b> Your report</p></div>${OLD_HTML}</div></body></html>`,

  "Outlook on the web, in German": `${inLists}<div id="Signature">Head of Product</div><div id="appendonsend"></div><hr>
    <div id="divRplyFwdMsg"><font><b>Von:</b> Quarterbeat &lt;okr@example.test&gt;<br><b>Gesendet:</b> Freitag, 12. Februar 2027 15:00</font></div>${OLD_HTML}`,

  "Outlook on the web, in Finnish": `${inLists}<hr><div id="divRplyFwdMsg"><b>Lähettäjä:</b> Quarterbeat &lt;okr@example.test&gt;<br>
    <b>Lähetetty:</b> perjantai 12. helmikuuta 2027 15.00<br><b>Vastaanottaja:</b> Ann Lee<br><b>Aihe:</b> Your report</div>${OLD_HTML}`,

  "Apple Mail": `<html><head><meta http-equiv="content-type" content="text/html; charset=utf-8"></head><body><div id="AppleMailSignature">${inLists}
    <div><br></div><div>Ann</div></div><div><br><blockquote type="cite"><div>On 12 Feb 2027, at 15:00, Quarterbeat &lt;okr@example.test&gt; wrote:</div>
    <br class="Apple-interchange-newline">${OLD_HTML}</blockquote></div></body></html>`,

  "iPhone, with a reworded signature": `<body dir="auto">${inDivs("", "•&nbsp;")}<div><br id="lineBreakAtBeginningOfSignature"><div dir="ltr">Typed with thumbs</div>
    <div dir="ltr"><br><blockquote type="cite">On Feb 12, 2027, at 3:00 PM, Quarterbeat wrote:<br><br></blockquote></div>
    <blockquote type="cite"><div dir="ltr">\ufeff${OLD_HTML}</div></blockquote></div></body>`,

  "Samsung Email on Android": `<body dir="auto">${inDivs(' dir="auto"', "-")}<div id="composer_signature" dir="auto">Sent from my Galaxy</div><div><br></div>
    <div align="left"><div>-------- Original message --------</div><div>From: Quarterbeat &lt;okr@example.test&gt; </div><div>Date: 12/02/2027 15:00</div></div>${OLD_HTML}</body>`,

  Yahoo: `<div class="ydp1a2byahoo-style-wrap">${inDivs(' dir="ltr" data-setdir="false"', "")}<div><br></div><div><a href="https://mail.example.test">Yahoo Mail: Search, Organize, Conquer</a></div></div>
    <div id="yahoo_quoted_1" class="ydp9f8eyahoo_quoted"><div>On Friday, February 12, 2027 at 03:00:00 PM GMT+1, Quarterbeat &lt;okr@example.test&gt; wrote:</div>${OLD_HTML}</div>`,

  "Thunderbird, below the quote": `<!DOCTYPE html><html><body><div class="moz-cite-prefix">On 12/02/2027 15:00, Quarterbeat\r\n wrote:<br></div>
    <blockquote type="cite" cite="mid:1@example.test">${OLD_HTML}</blockquote>${inLists}<pre class="moz-signature" cols="72">-- \nHead of Product</pre></body></html>`,
};

export const TEXT_SAMPLES = {
  Gmail: `*Progress:*\n\n   - Shipped the new pricing page to all customers in Zürich and told the\n   sales team about it #launch\n   - Fixed R&D’s export\n
*Plans*: Interview three customers\n\n*Problems:* Waiting for legal\n
On Fri, Feb 12, 2027 at 3:00 PM Quarterbeat <\nokr@example.test> wrote:\n\n${QUOTED}\n\n-- \nHead of Product\nPlans: from $5 a month`,

  "Gmail on Android, without bullets": `Progress\nShipped the new pricing page to all customers in Zürich and told the sales\nteam about it #launch\n${REST}\n\nThanks, Annie`,

  Outlook: `Progress:\n\n  *   ${LONG}\n·\tFixed R&D’s export\nPlans:\n\n  1.  Interview three customers<https://crm.example.test/list#three>\nProblems:\no\tWaiting for legal\n
Get Outlook for iOS<https://aka.example.test/o0>\n________________________________\nFrom: Quarterbeat <okr@example.test>\nSent: Friday, February 12, 2027 3:00:00 PM\n\n${OLD}`,

  "an older Outlook": `Progress:\n${LONG}\n${REST}\n\n-----Original Message-----\nFrom: Quarterbeat\n\n${OLD}`,

  "Apple Mail": `Progress:\n\t• ${LONG}\n\t• ${REST}\n\n– Ann\n\n> On 12 Feb 2027, at 15:00, Quarterbeat <okr@example.test> wrote:\n> \n${QUOTED}`,

  "iPhone, below the quote": `\n\nSent from my iPhone\n\nOn Feb 12, 2027, at 3:00 PM, Quarterbeat\n<okr@example.test>\nwrote:\n\n${QUOTED}\n\n\u200eProgress:\u00a0\n${LONG}\n${REST}`,

  "Yahoo on Android": `Progress:\n   - ${LONG}\n   - ${REST}\n\nSent from Yahoo Mail on Android \n \n  On Fri, 12 Feb 2027 at 15:00, Quarterbeat<okr@example.test> wrote:   ${OLD}`,

  "Yahoo, with headers run together": `Progress:\n${LONG}\n${REST}\n\n   ----- Forwarded Message ----- From: Quarterbeat <okr@example.test>To: Ann Sent: Friday\n${OLD}`,

  "a company gateway": `## Progress\n${LONG}\n${REST}\n\nThis email and any attachments are confidential and intended solely for the addressee.\nRegistered in England.`,
};

export const FLOWED_SAMPLE = `On 12/02/2027 15:00, Quarterbeat wrote:\n${QUOTED}\n\nProgress:\n
  * Shipped the new pricing page to all customers in Zürich and told the\n    sales team about it #launch\n  * Fixed R&D’s \nexport\n
Plans: \nInterview three customers\n\nProblems:\nWaiting for legal\n\n-- \nHead of Product`;

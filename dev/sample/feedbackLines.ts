export const PRAISE = [
  "Good to see this land. Thank you!",
  "Nice work. This will save the others a lot of time.",
  "I showed this at the leads' meeting and it went down well.",
  "Quicker than I expected. Well done.",
  "Worth five minutes at the next all-hands.",
];

/** About a problem. */
export const EXCHANGES = [
  {
    question: "Is there anything that I can do to unblock this?",
    answer: "A nudge from you would help. I will forward the thread.",
  },
  { question: "Does this put the date at risk?", answer: "Not yet. It will if nothing has moved by Friday." },
  { question: "Who are we waiting for here?", answer: "I have asked twice and will call them today." },
];

export const UPVOTE_NOTES = [
  "Stayed calm and got us through a messy Thursday.",
  "For the clearest write-up that I have read this quarter.",
  "Picked up my work while I was ill, without being asked.",
  "Asked the awkward question that saved us two weeks.",
  "Always finds time for the newcomers.",
  "Turned an angry customer into a reference.",
  "Spotted the mistake before anyone outside did.",
];

type Line = [weeksAgo: number, weekday: number, by: string, text: string];

/** A line that ends in a question mark is sent as a question. */
export const ONE_ON_ONES: { manager: string; member: string; lines: Line[] }[] = [
  {
    manager: "Jonas",
    member: "Mina",
    lines: [
      [3, 1, "Jonas", "What would you like to get better at next quarter?"],
      [3, 2, "Mina", "Running research end to end. I usually join when the questions are already written."],
      [3, 2, "Jonas", "Then the churn interviews are yours. I will sit in on the first two and keep quiet."],
      [1, 3, "Mina", "Five interviews done. Much less frightening than I thought."],
      [1, 4, "Jonas", "I am glad. Would you like to present the findings to the leads yourself?"],
    ],
  },
  {
    manager: "Jonas",
    member: "Tomas",
    lines: [
      [2, 1, "Jonas", "Your list has been growing for a while. How are you doing?"],
      [2, 3, "Tomas", "Stretched, to be honest. I keep starting things and then waiting on other people."],
      [1, 4, "Tomas", "Could we go through my plans together and drop a few?"],
    ],
  },
  {
    manager: "Nora",
    member: "Jonas",
    lines: [
      [2, 0, "Nora", "Do you have the people that you need for the launch?"],
      [2, 1, "Jonas", "For the launch, yes. After it we need a second researcher."],
    ],
  },
];

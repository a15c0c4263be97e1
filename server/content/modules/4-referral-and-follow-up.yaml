id: referral-and-follow-up
version: 1
isCore: true
passMark: 80
picture: health-centre
title: { en: Refer and follow up, sw: Rufaa na ufuatiliaji }
lessons:
  - id: make-a-referral
    title: { en: Help the family to go, sw: Isaidie familia kwenda }
    slides:
      - picture: talk-to-caregiver
        en: Sit with the caregiver and explain what you found. Say why the child must go, and that treatment works. Include whoever decides about money and travel in that home.
        sw: Kaa na mlezi na ueleze ulichogundua. Sema kwa nini mtoto lazima aende, na kwamba matibabu husaidia. Mshirikishe anayeamua kuhusu pesa na safari katika nyumba hiyo.
      - picture: health-centre
        en: Name the health centre and the day. A red child, or a child with a danger sign, goes today. A yellow child goes within a week. Ask the caregiver to say it back to you.
        sw: Taja kituo cha afya na siku. Mtoto wa rangi nyekundu, au mwenye dalili ya hatari, aende leo. Mtoto wa njano aende ndani ya wiki moja. Mwombe mlezi arudie ulichosema.
      - picture: sms-message
        en: Save the referral on your phone. The caregiver gets a text message once you have network. It may come late, so always tell the caregiver yourself.
        sw: Hifadhi rufaa kwenye simu yako. Mlezi atapata ujumbe mfupi ukishapata mtandao. Unaweza kuchelewa, kwa hiyo mwambie mlezi wewe mwenyewe kila mara.
      - picture: transport-boda
        en: Ask what could stop them from going. Help to find transport, and a neighbour to look after the other children. If the child is very ill, go with them if you can.
        sw: Uliza nini kinaweza kuwazuia kwenda. Saidia kupata usafiri, na jirani wa kuwaangalia watoto wengine. Mtoto akiwa mgonjwa sana, nenda nao ukiweza.
      - picture: health-card
        en: They should carry the child's health card, and your referral note. These tell the nurse about the child's growth and vaccines, and what you found.
        sw: Wabebe kadi ya afya ya mtoto, na barua yako ya rufaa. Hizi humweleza muuguzi kuhusu ukuaji na chanjo za mtoto, na ulichogundua.
      - picture: child-warm
        en: A thin child gets cold quickly. Keep the child wrapped and close to the body on the way. Go on breastfeeding and giving drinks, but only if the child can swallow.
        sw: Mtoto aliyekonda hupata baridi haraka. Mfunike na umkumbatie njiani. Endelea kumnyonyesha na kumpa vinywaji, lakini ikiwa tu anaweza kumeza.
  - id: visit-again
    title: { en: Visit again, sw: Tembelea tena }
    slides:
      - picture: calendar-two-days
        en: Your work does not end with the referral. Visit a red child after two days. Visit a yellow child after fourteen days. Your phone shows who is due, with the most urgent first.
        sw: Kazi yako haiishii kwenye rufaa. Mtembelee mtoto wa rangi nyekundu baada ya siku mbili. Mtoto wa njano baada ya siku kumi na nne. Simu yako huonyesha wa kutembelea, wa dharura kwanza.
      - picture: health-card
        en: Ask if the child reached the health centre. Ask to see the card, and what the nurse gave. Then record on your phone whether they went.
        sw: Uliza kama mtoto alifika kituo cha afya. Omba kuona kadi, na alichotoa muuguzi. Kisha rekodi kwenye simu yako kama walienda.
      - picture: talk-to-caregiver
        en: If they did not go, do not scold. Ask why, and solve the problem together. If they still cannot go, tell your supervisor the same day.
        sw: Kama hawakwenda, usiwakaripie. Uliza sababu, na mtatue tatizo pamoja. Kama bado hawawezi kwenda, mwambie msimamizi wako siku hiyohiyo.
      - picture: therapeutic-food
        en: The nurse may give packets of special food. This is medicine, for this child only. It must not be shared or sold. Give it as the nurse said, with safe water to drink.
        sw: Muuguzi anaweza kutoa pakiti za chakula maalum. Hii ni dawa, ya mtoto huyu pekee. Isigawiwe wala kuuzwa. Apewe kama muuguzi alivyoagiza, pamoja na maji salama ya kunywa.
      - picture: oedema-press
        en: At every visit, press the feet, ask about danger signs and measure the arm. If the child is getting worse, or will not eat, send the child back at once.
        sw: Kila ziara, bonyeza miguu, uliza dalili za hatari na upime mkono. Mtoto akizidiwa, au akikataa kula, mrudishe kituoni mara moja.
      - picture: child-healthy
        en: When the tape shows green again, praise the family. Treatment goes on until the health centre ends it. Keep measuring the child every month.
        sw: Utepe ukionyesha kijani tena, isifu familia. Matibabu yanaendelea hadi kituo cha afya kiyasitishe. Endelea kumpima mtoto kila mwezi.
quiz:
  - id: what-to-carry
    prompt:
      {
        en: What should the caregiver carry to the health centre?,
        sw: Mlezi abebe nini kwenda kituo cha afya?,
      }
    options:
      - { picture: feeding-bottle, en: A feeding bottle, sw: Chupa ya kunyonyeshea }
      - { picture: health-card, en: The health card, sw: Kadi ya afya }
      - { picture: soda-and-tea, en: Soda or tea, sw: Soda au chai }
    correctIndex: 1
    explanation:
      en: The health card tells the nurse about the child's growth and vaccines.
      sw: Kadi ya afya humweleza muuguzi kuhusu ukuaji na chanjo za mtoto.
  - id: red-visit
    prompt:
      {
        en: You referred a red child today. When do you visit?,
        sw: Umempa rufaa mtoto wa rangi nyekundu leo. Utamtembelea lini?,
      }
    options:
      - { picture: calendar-two-days, en: In two days, sw: Baada ya siku mbili }
      - { picture: calendar-two-weeks, en: In fourteen days, sw: Baada ya siku kumi na nne }
      - { picture: calendar-month, en: In thirty days, sw: Baada ya siku thelathini }
    correctIndex: 0
    explanation:
      en: Visit in two days, to make sure that the child reached the health centre.
      sw: Mtembelee baada ya siku mbili, uhakikishe mtoto alifika kituo cha afya.
  - id: on-the-way
    prompt:
      {
        en: What does a very thin child need on the way?,
        sw: Mtoto aliyekonda sana anahitaji nini njiani?,
      }
    options:
      - { picture: whole-nuts, en: Whole nuts, sw: Karanga nzima }
      - { picture: soda-and-tea, en: Soda or tea, sw: Soda au chai }
      - { picture: child-warm, en: To be kept warm, sw: Kupata joto }
    correctIndex: 2
    explanation:
      en: A thin child gets cold quickly. Wrap the child and hold the child close.
      sw: Mtoto aliyekonda hupata baridi haraka. Mfunike na umkumbatie.
  - id: did-not-go
    prompt: { en: The family did not go. What do you do?, sw: Familia haikwenda. Utafanya nini? }
    options:
      - { picture: wait-at-home, en: Leave them to decide, sw: Niwaache waamue }
      - { picture: talk-to-caregiver, en: Ask why and help, sw: Niulize sababu na kusaidia }
      - { picture: calendar-month, en: Come back next month, sw: Nirudi mwezi ujao }
    correctIndex: 1
    explanation:
      en: Ask kindly what stopped them, and solve it together. The child still needs to go.
      sw: Uliza kwa upole kilichowazuia, na mkitatue pamoja. Mtoto bado anahitaji kwenda.
  - id: food-as-medicine
    prompt:
      {
        en: Which food is medicine and must not be shared?,
        sw: Chakula kipi ni dawa na kisigawiwe?,
      }
    options:
      - { picture: therapeutic-food, en: Packets from the nurse, sw: Pakiti kutoka kwa muuguzi }
      - { picture: porridge-thick, en: Porridge, sw: Uji }
      - { picture: food-groups, en: The family meal, sw: Mlo wa familia }
    correctIndex: 0
    explanation:
      en: The packets from the health centre are medicine, for the ill child only.
      sw: Pakiti za kituo cha afya ni dawa, ya mtoto mgonjwa pekee.

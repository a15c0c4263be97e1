id: oedema-and-danger-signs
version: 1
isCore: true
passMark: 80
picture: oedema-press
title: { en: Swelling and danger signs, sw: Uvimbe na dalili za hatari }
lessons:
  - id: press-the-feet
    title: { en: Press both feet, sw: Bonyeza miguu yote miwili }
    slides:
      - picture: child-swollen
        en: Swelling from malnutrition is called oedema. It starts in the feet. Later it can reach the legs, the hands and the face. Check every child for it, before you measure the arm.
        sw: Uvimbe wa utapiamlo huitwa edema. Huanzia miguuni. Baadaye unaweza kupanda hadi mikononi na usoni. Mkague kila mtoto, kabla ya kupima mkono.
      - picture: oedema-press
        en: Take off the child's shoes and socks. Hold both feet, with one thumb on top of each foot. Press gently but firmly. Never press the face or the eyes.
        sw: Mvue mtoto viatu na soksi. Shika miguu yote miwili, kidole gumba juu ya kila mguu. Bonyeza kwa upole lakini kwa uthabiti. Usibonyeze uso wala macho kamwe.
      - picture: oedema-count
        en: Keep pressing for three seconds. Count slowly. One. Two. Three. Now lift your thumbs. Look at both feet, and feel them with your finger.
        sw: Endelea kubonyeza kwa sekunde tatu. Hesabu polepole. Moja. Mbili. Tatu. Sasa inua vidole. Tazama miguu yote miwili, na uipapase kwa kidole.
      - picture: oedema-none
        en: If the skin comes straight back, there is no oedema. Go on to ask about danger signs, and then measure the arm.
        sw: Ngozi ikirudi mara moja, hakuna edema. Endelea kuuliza kuhusu dalili za hatari, kisha pima mkono.
      - picture: oedema-both-feet
        en: If a dent stays in both feet, the child has oedema. The child is red, even when the tape shows green. At any age, this child must go to the health centre today.
        sw: Kishimo kikibaki kwenye miguu yote miwili, mtoto ana edema. Rangi yake ni nyekundu, hata utepe ukionyesha kijani. Awe na umri wowote, lazima aende kituo cha afya leo.
      - picture: oedema-one-foot
        en: Swelling of only one foot has another cause, such as a wound or a bite. Do not record it as oedema. Advise the family to show it to a nurse.
        sw: Kuvimba mguu mmoja tu kuna sababu nyingine, kama jeraha au kuumwa na mdudu. Usirekodi kama edema. Ishauri familia imwonyeshe muuguzi.
  - id: four-danger-signs
    title: { en: Four danger signs, sw: Dalili nne za hatari }
    slides:
      - picture: child-ill
        en: Four signs show that a child's life is in danger. Ask about them and look for them at every visit. One sign is enough, whatever the colour of the tape.
        sw: Dalili nne huonyesha kwamba maisha ya mtoto yako hatarini. Ziulizie na uziangalie kila ziara. Dalili moja inatosha, bila kujali rangi ya utepe.
      - picture: danger-convulsions
        en: The first is convulsions. The body goes stiff or jerks, and the child does not answer. Ask if this has happened during this illness. Put nothing in the child's mouth.
        sw: Ya kwanza ni degedege. Mwili hukakamaa au kushtuka, na mtoto haitiki. Uliza kama imetokea wakati wa ugonjwa huu. Usiweke kitu chochote mdomoni mwa mtoto.
      - picture: danger-cannot-drink
        en: The second is a child who cannot drink or feed. The child is too weak to suck or swallow. Do not force drink into the mouth, because the child could choke.
        sw: Ya pili ni mtoto asiyeweza kunywa wala kunyonya. Mtoto ni dhaifu mno kunyonya au kumeza. Usimlazimishe kunywa, kwa sababu anaweza kupaliwa.
      - picture: danger-vomiting
        en: The third is a child who vomits everything. No food, water or breast milk stays down. This child loses water very fast.
        sw: Ya tatu ni mtoto anayetapika kila kitu. Hakuna chakula, maji wala maziwa ya mama yanayobaki tumboni. Mtoto huyu hupoteza maji haraka sana.
      - picture: danger-sleepy
        en: The fourth is a child who is unusually sleepy. Speak to the child and clap your hands. A child who is hard to wake, or does not look at you, is in danger.
        sw: Ya nne ni mtoto mwenye usingizi usio wa kawaida. Ongea naye na upige makofi. Mtoto asiyeamka kwa urahisi, au asiyekutazama, yuko hatarini.
      - picture: transport-boda
        en: If you find any of these signs, the child must go to the health centre now. Do not wait for morning. Help the family to find transport.
        sw: Ukiona dalili yoyote kati ya hizi, mtoto lazima aende kituo cha afya sasa hivi. Usisubiri asubuhi. Isaidie familia kupata usafiri.
quiz:
  - id: how-to-check
    prompt: { en: How do you check for oedema?, sw: Unakaguaje edema? }
    options:
      - { picture: press-belly, en: Press the belly, sw: Bonyeza tumbo }
      - { picture: tape-correct, en: Measure the arm, sw: Pima mkono }
      - { picture: oedema-press, en: Press both feet, sw: Bonyeza miguu yote miwili }
    correctIndex: 2
    explanation:
      en: Press the top of both feet with your thumbs for three seconds.
      sw: Bonyeza juu ya miguu yote miwili kwa vidole gumba kwa sekunde tatu.
  - id: which-feet
    prompt:
      {
        en: Which feet show oedema from malnutrition?,
        sw: Miguu ipi inaonyesha edema ya utapiamlo?,
      }
    options:
      - { picture: oedema-both-feet, en: A dent in both feet, sw: Kishimo miguu yote miwili }
      - { picture: oedema-one-foot, en: A dent in one foot, sw: Kishimo mguu mmoja }
      - { picture: oedema-none, en: No dent, sw: Hakuna kishimo }
    correctIndex: 0
    explanation:
      en: It counts only when a dent stays in both feet.
      sw: Ni edema tu kishimo kinapobaki kwenye miguu yote miwili.
  - id: oedema-colour
    prompt:
      en: The tape shows green, but both feet keep a dent. Which colour is the child?
      sw: Utepe unaonyesha kijani, lakini miguu yote miwili inabaki na kishimo. Mtoto ana rangi gani?
    options:
      - { picture: tape-green, en: Green, sw: Kijani }
      - { picture: tape-red, en: Red, sw: Nyekundu }
      - { picture: tape-yellow, en: Yellow, sw: Njano }
    correctIndex: 1
    explanation:
      en: Oedema in both feet is red, whatever the tape shows.
      sw: Edema ya miguu yote miwili ni nyekundu, bila kujali utepe unaonyesha nini.
  - id: danger-sign
    prompt: { en: Which child has a danger sign?, sw: Mtoto yupi ana dalili ya hatari? }
    options:
      - { picture: open-cup, en: A child who drinks, sw: Mtoto anayekunywa }
      - { picture: child-healthy, en: A child who plays, sw: Mtoto anayecheza }
      - { picture: danger-sleepy, en: A child who will not wake, sw: Mtoto asiyeamka }
    correctIndex: 2
    explanation:
      en: A child who is hard to wake is in danger and must go now.
      sw: Mtoto asiyeamka kwa urahisi yuko hatarini na lazima aende sasa hivi.
  - id: danger-action
    prompt:
      {
        en: A child vomits everything. What should the family do?,
        sw: Mtoto anatapika kila kitu. Familia ifanye nini?,
      }
    options:
      - { picture: transport-boda, en: Go to the health centre now, sw: Iende kituo cha afya sasa }
      - { picture: wait-at-home, en: Wait until tomorrow, sw: Isubiri hadi kesho }
      - { picture: porridge-thick, en: Give porridge, sw: Impe uji }
    correctIndex: 0
    explanation:
      en: Vomiting everything is a danger sign. The child must go at once.
      sw: Kutapika kila kitu ni dalili ya hatari. Mtoto lazima aende mara moja.

/** Ways in which a teacher may paste Sam, Maya and Zoë. */
export const PASTED_LISTS = {
  'one a line': 'Sam\nMaya\nZoë',
  'with blank lines and stray spaces': '\n  Sam \n\n\nMaya\u00A0\n \nZoë\n',
  'with a byte order mark and Windows line ends':
    '\uFEFFSam\r\nMaya\r\nZoë\r\n',
  'with a word processor’s line breaks': 'Sam\vMaya\u2028Zoë',
  'with the accent typed apart': 'Sam\nMaya\nZoe\u0308',
  'with surnames': 'Sam Lee\nMaya  Patel\nZoë van der Berg',
  'with surnames that are words for a class':
    'Sam Page\nMaya Child\nZoë Register',
  'with initials': 'Sam L.\nJ. Maya Patel\nZoë B',
  'in capitals': 'SAM LEE\nMAYA PATEL\nZOË BERG',
  'in lower case': 'sam lee\nmaya\nzoë',
  'between commas': 'Sam, Maya,Zoë,',
  'between commas, with surnames': 'Sam Lee, Maya Patel, Zoë Berg',
  'between semicolons': 'Sam; Maya; Zoë',
  'between tabs': 'Sam\tMaya\tZoë',
  'with a closing semicolon': 'Sam, Maya, Zoë;',
  'with a comma after each line': 'Sam,\nMaya,\nZoë',
  'in a sentence': 'Sam, Maya and Zoë.',
  'with a serial comma': 'Sam, Maya, and Zoë',
  'in a Spanish sentence': 'Sam, Maya y Zoë',
  'in a German sentence': 'Sam, Maya und Zoë',
  'in a French sentence': 'Sam, Maya et Zoë',
  'after a label': 'Class 3B: Sam, Maya, Zoë',
  'after a heading on their line': 'Names: Sam, Maya, Zoë',
  'in quotation marks': '"Sam", "Maya", “Zoë”',
  'after a stray quotation mark': '"Sam\nMaya\nZoë',
  numbered: '1. Sam\n2) Maya\n3 Zoë',
  'numbered without spaces': '1.Sam\n2)Maya\n03-Zoë',
  'numbered in other ways': '#1 Sam\n(2) Maya\n3 - Zoë Berg',
  'numbered in Spanish': '1.- Sam\n2.- Maya\nNº 3 Zoë',
  'numbered by a word processor': '1.\tSam Lee\n2.\tMaya Patel\n3.\tZoë\n4.\t',
  'numbered on one line': '1. Sam 2. Maya 3. Zoë',
  lettered: 'a) Sam\nb) Maya\nc) Zoë',
  bulleted: '• Sam\n- Maya\n☐ Zoë ⭐',
  'with remarks': 'Sam (new, from Class 2)\nMaya - glasses\nZoë Berg*',
  'with marks': 'Sam: 12\nMaya: B\nZoë 9/10',
  'with their grade':
    'Sam Lee (Grade 3)\nMaya Patel - Grade 3\nZoë Berg Grade 3',
  'with their grade in the next cell':
    'Sam Lee, Grade 3\nMaya Patel, Grade 3\nZoë Berg, Grade 4',
  'from an email’s address line':
    'Sam Lee <sam@school.example>; Maya Patel <m@school.example>; Zoë Berg <z@school.example>',
  'under a title': 'Mrs. Okafor’s class\n\nSam\nMaya\nZoë\nTotal: 3',
  'under their teacher’s name':
    'Teacher: Ann Okafor\nSeptember 2027\nSam\nMaya\nZoë',
  'under a title with a colon': 'Dolphins:\nSam\nMaya\nZoë',
  'under an unnumbered title': 'Blue Dolphins\n1. Sam\n2. Maya\n3. Zoë',
  'under a title with a comma': 'Class 3B, Maple Street\nSam\nMaya\nZoë',
  'under a title that ends in its class':
    'Maple Street - Class 3B\nSam\nMaya\nZoë',
  'in groups': 'Table 1\nSam\nMaya\n\nTable 2\nZoë\n3 pupils',
  'under one heading': 'Student Name\nSam Lee\nMaya Patel\nZoë Berg',
  'in columns': 'First name\tLast name\nSam\tLee\nMaya\tPatel\nZoë\tBerg',
  'in columns, surname first':
    'ID,LastName,FirstName\n7,Lee,Sam\n8,Patel,Maya\n9,Berg,Zoë',
  'in columns called Name and Surname':
    'Surname;Name\nLee;Sam\nPatel;Maya\nBerg;Zoë',
  'in columns under titles':
    'Maple Street\t\t\nPupils\t\t\n\t\t\nNo.\tSurname\tForename(s)\n1\tLee\tSam\n2\tPatel\tMaya\n3\tBerg\tZoë\n\tTotal\t3',
  'beside their parents':
    'Parent first name,student_first_name\nAnn,Sam\nRaj,Maya\nEva,Zoë',
  'by the name they go by':
    'First name,Preferred name,Last name\nSamuel,Sam,Lee\nMaya,,Patel\nZoë,,Berg',
  'under a header that comes again':
    'Name,Age\nSam,8\nMaya,9\nPage 2\nName,Age\nZoë,8',
  'with surnames that are also headings':
    'Vorname;Name\nSam;Kind\nMaya;Schüler\nZoë;Last',
  'in one quoted cell':
    'Student,Grade\n"Lee, Sam J.",3\n"Patel, Maya",3\n"Berg, Zoë",3',
  'in one cell that lacks its quotes':
    'Name,Grade\nLee, Sam,3\nPatel, Maya,3\nZoë,3',
  'in a spreadsheet’s export': 'sep=;\nName;Score\nSam;1,5\nMaya;2,5\nZoë;3',
  'in blocks side by side':
    'Name\tScore\tName\tScore\nSam\t4\tMaya\t5\nZoë\t6\t\t',
  'in a Markdown table':
    '| Name | Age |\n|---|---|\n| Sam | 8 |\n| Maya | 9 |\n| Zoë | 8 |',
  'in columns lined up with spaces':
    'Last name    First name\nLee          Sam\nPatel        Maya\nBerg         Zoë',
  'in columns without a header':
    '1001\tSam Lee\tM\t2018-03-04\n1002\tMaya Patel\tF\t2018-05-06\n1003\tZoë Berg\tF\t4 May 2018',
  'after a column for the class': 'Class 3\tSam\nClass 3\tMaya\nClass 3\tZoë',
  'in columns, one without a number': '\tSam\n2\tMaya\n3\tZoë\n4\t',
  'beside a remark with a semicolon':
    'Name,Notes\nSam,glasses; sits in front\nMaya,none\nZoë,new',
  'with a remark on a cell’s second line':
    'Name\tAge\n"Lee, Sam\nnew"\t8\nMaya\t9\nZoë\t8',
  'all in one spreadsheet cell': '"Sam Lee\nMaya Patel\nZoë Berg"',
  'in a code block from a chat': '```text\nSam\nMaya\nZoë\n```',
  'after a team’s name': 'Foxes: Sam, Maya, Zoë',
  'between slashes': 'Sam / Maya / Zoë',
  'under a header of two rows':
    'Details,Marks\nStudent,Math\nSam Lee,4\nMaya Patel,5\nZoë Berg,6',
  'in Spanish columns':
    'Lista de alumnos 3º B\nNº;Apellidos;Nombre\n1;García López;Sam\n2;Ruiz Díaz;Maya\n3;Núñez;Zoë',
  'in Spanish columns with two surnames':
    'Primer apellido\tSegundo apellido\tNombre del alumno\nGarcía\tLópez\tSam\nRuiz\tDíaz\tMaya\nNúñez\t\tZoë',
  'in a Spanish register':
    'Nº\tAlumno/a\n1\tGarcía López, Sam\n2\tRuiz Díaz, Maya\n3\tde la Cruz, Zoë',
  'in a Spanish column, surnames first':
    'APELLIDOS Y NOMBRES\nGARCÍA LÓPEZ SAM\nDE LA CRUZ DÍAZ MAYA\nNÚÑEZ ZOË',
  'in a Spanish column, with commas':
    'Apellidos y nombre\nGarcía López, Sam\nRuiz, Maya\nNúñez Gil, Zoë',
  'in German columns':
    'Klasse 3b\nNr.;Name;Vorname\n1;Müller;Sam\n2;Groß;Maya\n3;Öztürk;Zoë',
  'in German columns with Nachname':
    'Vorname,Nachname\nSam,Müller\nMaya,Groß\nZoë,Öztürk',
  'in one German cell':
    'Nr.\tName, Vorname\n1\tMüller, Sam\n2\tvon Arnim Maya\n3\tÖztürk, Zoë',
  'under a German heading': 'Schüler/innen\nSam\nMaya\nZoë',
  'in French columns':
    'Classe de CE2\nNom;Prénom;Né(e) le\nDUPONT;Sam;01/02/2018\nLE GALL;Maya;\nMARTIN;Zoë;',
  'in French columns with long headings':
    'Nom de famille\tPrénom de l’élève\nDupont\tSam\nLe Gall\tMaya\nMartin\tZoë',
  'after French surnames in capitals':
    'Liste des élèves\nDUPONT Sam\nLE GALL Maya\nZoë MARTIN',
  'in one French column': 'Nom Prénom\nDupont Sam\nLe Gall Maya\nMartin Zoë',
};

import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { KJUR } from 'jsrsasign';

/** The extensions by which Apple marks its App Store certificates. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL_HEX = '0500';

interface Identity {
  name: string;
  publicKey: KeyObject;
  privateKey: KeyObject;
}

function createIdentity(name: string): Identity {
  return { name: `/CN=${name}`, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string; [key: string]: unknown }[],
): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: issuer.name },
    subject: { str: subject.name },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Signs payloads in the App Store's format, under a root certificate generated for the test. */
export function createAppStoreSigner() {
  const root = createIdentity('Test root');
  const intermediate = createIdentity('Test intermediate');
  const leaf = createIdentity('Test leaf');
  const authority = { extname: 'basicConstraints', cA: true };
  const rootCertificate = issueCertificate(root, root, [authority]);
  const x5c = [
    issueCertificate(leaf, intermediate, [{ extname: LEAF_OID, extn: ASN1_NULL_HEX }]),
    issueCertificate(intermediate, root, [
      authority,
      { extname: INTERMEDIATE_OID, extn: ASN1_NULL_HEX },
    ]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload: JWTPayload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}

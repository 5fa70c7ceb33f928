-- +goose Up
-- A session names an address, not a member, because a person who is not enrolled can sign in.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    email text NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_email ON sessions (organization_id, email);

CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY,
    organization_code text NOT NULL,
    creates_organization boolean NOT NULL,
    email text NOT NULL,
    client_network text NOT NULL,
    code_hash bytea,
    pkce_challenge text NOT NULL,
    state text NOT NULL,
    redirect_uri text NOT NULL,
    attempt_count integer NOT NULL,
    token_hash text UNIQUE,
    created_at timestamptz NOT NULL,
    verified_at timestamptz
);
CREATE INDEX sign_in_challenges_by_email ON sign_in_challenges (email, created_at);
CREATE INDEX sign_in_challenges_by_network ON sign_in_challenges (client_network, created_at) WHERE verified_at IS NULL;
